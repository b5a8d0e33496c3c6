import { plainText } from '../cells/plainText';
import { COLUMN_ROLES, type ColumnRole } from '../types';

/**
 * Headings in plain text, a line to a language: English, German, French,
 * Spanish, Portuguese, Italian and Dutch. Where only one column can have a
 * role, the earlier name wins, so vague names come last.
 */
const COLUMN_NAMES: Record<ColumnRole, string[]> = {
  date: [
    'start date, date, work date, shift date, date worked, date in, from date',
    'startdatum, datum',
    'date de debut, date debut',
    'fecha de inicio, fecha inicio, fecha',
    'data de inicio, data inicio, data',
    'data di inizio, data inizio',
    'begindatum',
    'day, tag, jour, dia, giorno, dag',
  ],
  start: [
    'start, start time, started, starts, time started, begin, from, in, time in, in time, clock in, clocked in, check in, punch in, shift start, arrival',
    'startzeit, beginn, arbeitsbeginn, anfang, von, kommen, kommt',
    'debut, heure de debut, heure debut, arrivee, heure d arrivee, entree, de',
    'entrada, inicio, hora de inicio, hora inicio, hora de entrada, hora entrada, desde',
    'inizio, ora inizio, ora di inizio, entrata, ingresso, dalle',
    'begintijd, starttijd, aanvang, van',
  ],
  end: [
    'end, end time, ended, ends, finish, finished, finish time, time finished, stop, stop time, to, until, out, time out, out time, clock out, clocked out, check out, punch out, shift end, departure',
    'endzeit, ende, arbeitsende, bis, gehen, geht',
    'fin, heure de fin, heure fin, depart, heure de depart, sortie',
    'salida, hora de fin, hora fin, hora de salida, hora salida, hora de finalizacion, hasta',
    'saida, fim, termino, hora de saida, hora de fim, hora de termino, hora final, ate',
    'fine, ora fine, ora di fine, uscita, alle',
    'eindtijd, eind, einde, tot',
  ],
  endDate: [
    'end date, stop date, finish date, date out, to date',
    'enddatum',
    'date de fin, date fin',
    'fecha de fin, fecha fin, fecha de finalizacion',
    'data de fim, data fim, data de termino, data final',
    'data di fine, data fine',
    'einddatum',
  ],
  break: [
    'break, breaks, unpaid break, unpaid breaks, break time, break length, break duration, total break, lunch, lunch break, meal, meal break',
    'pause, pausen, pausenzeit, pausendauer, mittagspause',
    'pauses, pause dejeuner, temps de pause, repas',
    'descanso, descansos, pausa, pausas, comida, almuerzo',
    'intervalo, almoco',
    'pausa pranzo',
    'pauze, pauzes',
  ],
  breakStart: [
    'break start, start break, break from, break out, lunch start, start lunch, lunch out, meal start, meal out',
    'pausenbeginn, pause beginn, pause von',
    'debut pause, debut de pause',
    'inicio descanso, inicio pausa',
    'inicio intervalo, saida almoco',
    'inizio pausa',
    'begin pauze, pauze van',
  ],
  breakEnd: [
    'break end, end break, break to, break in, lunch end, end lunch, lunch in, meal end, meal in',
    'pausenende, pause ende, pause bis',
    'fin pause, fin de pause',
    'fin descanso, fin pausa',
    'fim intervalo, volta almoco, retorno almoco',
    'fine pausa',
    'einde pauze, pauze tot',
  ],
  duration: [
    'duration rel, rel duration, net hours, hours worked, worked hours, time worked, worked, paid hours, duration, hours, hrs, total hours, total time',
    'dauer rel, rel dauer, arbeitszeit, arbeitsstunden, dauer, stunden, std',
    'heures travaillees, duree, heures, total heures',
    'horas trabajadas, duracion, horas, total horas',
    'horas trabalhadas, duracao, total de horas',
    'ore lavorate, durata, ore, totale ore',
    'gewerkte uren, duur, uren, totaal uren',
    'total, gesamt, summe, totale, totaal',
  ],
  job: [
    'job, job name, employer, project, project name',
    'arbeitgeber, projekt',
    'emploi, employeur, projet',
    'trabajo, empleo, proyecto',
    'trabalho, emprego, projeto',
    'lavoro, progetto',
    'werkgever, baan',
    'workplace, company, client, customer, firma, kunde, entreprise, empresa, cliente, azienda, klant',
  ],
  rate: [
    'hourly rate, hourly price, hourly pay, hourly wage, pay rate, rate per hour, billable rate, rate',
    'stundenlohn, stundensatz, abrechenbarer tarif, abrechenbarer satz',
    'taux horaire, tarif horaire, taux facturable, taux',
    'tarifa por hora, precio por hora, precio hora, tarifa facturable, tarifa',
    'valor hora, valor por hora, taxa faturavel',
    'paga oraria, tariffa oraria, tariffa',
    'uurloon, uurtarief, tarief',
  ],
  note: [
    'note, notes, comment, comments, description, remarks, memo',
    'notiz, notizen, beschreibung, bemerkung, bemerkungen, kommentar',
    'commentaire, commentaires, remarque, remarques',
    'nota, notas, descripcion, comentario, comentarios, observaciones',
    'descricao, observacao, observacoes, obs',
    'descrizione, commento',
    'notitie, omschrijving, opmerking, opmerkingen',
  ],
  ignore: ['break paid, breaks paid, hours overtime'],
};

interface Meaning {
  role: ColumnRole;
  /** Lower is surer. */
  rank: number;
}

const UNITS =
  /\(.*\)|\[.*\]|\b(in )?(h|hh|mm|hrs|hours|mins?|minutes|minuten|minutos|decimal)\b/g;

const PART_OF_DAY =
  /\b(am|pm|morning|afternoon|evening|vormittags?|nachmittags?|matin|apres.midi|soir|manana|manha|tarde|mattina|pomeriggio|ochtend|middag)\b/;
const OVERTIME =
  /\b(overtime|ot|uberstunden|heures sup\w*|extras?|straordinari[oe]?|overuren)\b/;
const SHIFT =
  /^(shift|shift times?|times?|schicht|zeit|horaires?|horario|turno|orario|dienst|tijd)$/;

const MEANINGS = new Map<string, Meaning>(
  COLUMN_ROLES.flatMap(role =>
    COLUMN_NAMES[role]
      .flatMap(names => names.split(','))
      .map((name, rank) => [lettersOf(name), { role, rank }] as const),
  ),
);

export function meaningOf(heading: string): Meaning | undefined {
  const text = plainText(heading);
  const meaning = [text, text.replace(/\(.*\)/, ''), text.replace(UNITS, '')]
    .map(name => MEANINGS.get(lettersOf(name)))
    .find(Boolean);
  return meaning ?? halfDayMeaningOf(text);
}

/** "AM In" is a start like any other, but "AM Hours" are not the row's hours. */
function halfDayMeaningOf(text: string): Meaning | undefined {
  const meaning = MEANINGS.get(lettersOf(text.replace(PART_OF_DAY, '')));
  return meaning?.role === 'start' || meaning?.role === 'end'
    ? meaning
    : undefined;
}

export function namesOvertime(heading: string): boolean {
  return OVERTIME.test(plainText(heading));
}

/** Such a column may hold both of a shift's times, or only its name. */
export function namesShift(heading: string): boolean {
  return SHIFT.test(plainText(heading));
}

function lettersOf(text: string): string {
  return text.replace(/[^a-z]/g, '');
}
