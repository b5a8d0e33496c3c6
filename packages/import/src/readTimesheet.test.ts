import {
  addDays,
  clockTimeOf,
  localDateOf,
  priceShifts,
} from '@shiftworth/pay';
import { jobSchema, rateAmountOn, shiftSchema } from '@shiftworth/records';
import { aJob, aShift, at } from '../../../test/builders';
import { MAX_FILE_BYTES, readTimesheet } from '.';

function read(
  text,
  { answers = {}, jobs = [], stored = [], latestStart, onProgress } = {},
) {
  let ids = stored.length * 100;
  const context = {
    zone: 'Europe/London',
    now: at('2026-12-01 12:00'),
    latestStart,
    weekStartsOn: 0,
    jobs,
    newId: () => `id-${ids++}`,
    shiftsAround: async () => stored,
  };
  return readTimesheet(text, answers, context, onProgress);
}

async function outcome(text, options) {
  const { shifts, skipped } = await read(text, options);
  const described = shifts.map(shift => {
    const times = [shift, ...shift.breaks].map(
      ({ start, end }) =>
        `${clockTimeOf(start, shift.zone)}-${clockTimeOf(end, shift.zone)}`,
    );
    return [localDateOf(shift.start, shift.zone), ...times].join(' ');
  });
  return [
    ...described,
    ...skipped.map(({ line, reason }) => `${line} ${reason}`),
  ];
}

const DAY = '2026-03-16 09:00-17:00';
const WITH_LUNCH = `${DAY} 12:45-13:15`;

describe('layouts', () => {
  test.each([
    [
      'HoursTracker',
      'sep=,\nJob,Clocked In,Clocked Out,Duration,Breaks\nBar,3/16/26 9:00 AM,3/16/26 5:00 PM,"7,5","0,5h (12:45 PM to 1:15 PM)"',
      WITH_LUNCH,
    ],
    [
      'Clockify',
      'Project,Start Date,Start Time,End Date,End Time,Duration (h)\nBar,03/16/2026,09:00:00 AM,03/16/2026,05:00:00 PM,08:00:00',
      DAY,
    ],
    [
      'Toggl',
      '\uFEFFClient,Project,Start date,Start time,End date,End time\r\n,Bar,2026-03-16,09:00:00,2026-03-16,17:00:00',
      DAY,
    ],
    [
      'Kimai',
      'Date,From,To,Duration,Price,Hourly price\n2026-03-16,09:00,17:00,28800,160,20',
      DAY,
    ],
    [
      'Timesheet',
      'Datum;Startzeit;Endzeit;Dauer;Dauer (rel.);Pausen\n16.03.2026;09:00;17:00;08:00:00;07:30:00;00:30:00',
      WITH_LUNCH,
    ],
    [
      'two pairs',
      'Data;Entrada;Saída;Entrada;Saída\n16/03/2026;09:00;12:45;13:15;17:00',
      WITH_LUNCH,
    ],
    [
      'lunch times',
      'Date,In,Lunch out,Lunch in,Out,Hours\n3/16/26,9:00,12:45,1:15,5:00,7.5',
      WITH_LUNCH,
    ],
    [
      'French with tabs',
      'JOUR\tDÉBUT\tFIN\tPAUSE (MIN)\rlundi 16 mars 2026\t9h\t17h00\t30',
      WITH_LUNCH,
    ],
    ['both times in a cell', 'Date,Hours\n2026-03-16,9am – 5pm', DAY],
    ['a Shift column of times', 'Date,Shift\n2026-03-16,9am-5pm', DAY],
    [
      'morning and afternoon',
      'Date,AM In,AM Out,PM In,PM Out\n3/16/26,9:00,12:45,1:15,5:00',
      WITH_LUNCH,
    ],
    [
      'Spanish',
      'Fecha de inicio,Hora de inicio,Fecha de finalización,Hora de finalización\n16/03/2026,9:00,16/03/2026,17:00',
      DAY,
    ],
    [
      'a total that is the pay',
      'Date,In,Out,Total\n2026-03-16,9:00,17:00,100.00',
      DAY,
    ],
    [
      'a total that is hours × rate',
      'Date,In,Out,Rate,Total\n2026-03-16,9:00,17:00,12.50,100',
      DAY,
    ],
    [
      'overtime beside the hours is no lunch',
      'Date,In,Out,Hours,Overtime\n2026-03-16,9:00,17:00,7,1',
      DAY,
    ],
    [
      'overtime beside the hours, and an unshown lunch',
      'Date,In,Out,Hours,Overtime\n2026-03-16,9:00,17:00,6.5,1',
      WITH_LUNCH,
    ],
    ['no header', '2026-03-16,09:00 AM,05:00 PM', DAY],
    [
      'spaced quotes',
      '"Date", "In", "Out"\n"Mar 16, 2026", "9:00", "17:00"',
      DAY,
    ],
    [
      'titles, days off and totals',
      'March\n\nDate,In,Out,Hours\n14/03/2026,OFF,,\n15/03/2026,0:00,0:00,0\nDate,In,Out,Hours\n16/03/2026,9,17,8\n,,,\nTotal,,,8',
      DAY,
    ],
  ])('%s', async (_, text, shift) => {
    expect(await outcome(text)).toEqual([shift]);
  });
});

describe('times', () => {
  test.each([
    ['9:00,5:00,,8', DAY],
    ['9:00,5:00,,20', '2026-03-16 09:00-05:00'],
    ['9:00,5:00,,', DAY],
    ['7:00,7:00,,', '2 unclearTime'],
    ['2:00,10:00,,8', '2 unclearTime'],
    ['1,5pm,,4', '2026-03-16 13:00-17:00'],
    ['22:00,6:00,,', '2026-03-16 22:00-06:00'],
    ['16:00,24:00,,8', '2026-03-16 16:00-00:00'],
    ['08:00,08:00,,24', '2026-03-16 08:00-08:00'],
    ['08:00,08:00,,0', '2 endNotAfterStart'],
    ['9:00,17:00,30,', WITH_LUNCH],
    ['9:00,17:00,0.5,', WITH_LUNCH],
    ['9:00,17:00,0:30,', WITH_LUNCH],
    ['9:00,17:00,30 min,7h30', WITH_LUNCH],
    ['9.00,17.00,0.30,7.30', WITH_LUNCH],
    ['9:00,17:00,0.15,7:45', `${DAY} 12:50-13:05`],
    ['9:00,17:00,0.30,', '2 badBreak'],
    ['9:00,17:00,yes,', '2 badBreak'],
    ['9:00,17:00,12:30,', '2 badBreak'],
    ['9:00,17:00,18:00-18:30,', '2 breakOutsideShift'],
    ['9:00,17:00,1/2 hr,', WITH_LUNCH],
    ['9:00,17:00,½,7½', WITH_LUNCH],
    ['9:00,17:00,,7.5', WITH_LUNCH],
    ['9:00,5:00,,7', `${DAY} 12:30-13:30`],
    ['9:00,17:00,30,6.5', '2 durationMismatch'],
    ['9:00,11:00,,1', '2 durationMismatch'],
    ['9:00,17:00,,7.30', WITH_LUNCH],
    ['9:00,17:05,,7.58', '2026-03-16 09:00-17:05 12:45-13:15'],
    ['9:00,17:00,,8.5', '2 durationMismatch'],
    ['8:53,17:07,,8', '2026-03-16 08:53-17:07'],
    ['9:00,17:01,,8:15', '2026-03-16 09:00-17:01'],
    ['9:00,17:00,,0.333333', DAY],
    ['9:00,9:45,,45', '2026-03-16 09:00-09:45'],
    ['9:00,17:00,,5', '2 durationMismatch'],
    ['9:00,,,', '2 missingTime'],
    [',,,8', '2 missingTime'],
    ['9:00,27:00,,', '2 badTime'],
  ])('%s gives %s', async (cells, expected) => {
    expect(
      await outcome(`Date,In,Out,Break,Hours\n2026-03-16,${cells}`),
    ).toEqual([expected]);
  });

  test('an offset keeps both its clock and its instant', async () => {
    const text =
      'Start,End\n2026-03-16T09:00:00+01:00,2026-03-16T17:00:00+01:00';
    expect(await outcome(text)).toEqual([DAY]);
    expect((await read(text)).shifts[0].start).toBe(at('2026-03-16 08:00'));
  });

  test('a night on which the clocks change counts real time', async () => {
    expect(
      (await read('Date,In,Out,Hours\n2026-03-28,22:00,06:00,8')).workedMin,
    ).toBe(420);
  });

  test('hours over 24 end the shift on the next day', async () => {
    expect(
      (await read('Date,From,To,Duration\n2026-03-16,07:00,08:00,25:00'))
        .workedMin,
    ).toBe(1500);
  });

  test('9:00 to 5:00 is unclear beside 24-hour times', async () => {
    expect(
      await outcome('Date,In,Out\n2026-03-16,9:00,17:00\n2026-03-17,9:00,5:00'),
    ).toEqual([DAY, '3 unclearTime']);
  });

  test.each([
    [
      'in several rows are lunches',
      [7.5, 8, 7],
      { workedMin: 1350, skipped: [] },
    ],
    [
      'in one row alone may be a slip',
      [8, 8, 7],
      { skipped: [{ line: 4, reason: 'durationMismatch' }] },
    ],
  ])('short hours %s', async (_, hours, expected) => {
    const rows = hours.map(
      (each, day) => `${addDays('2026-03-16', day)},9:00,17:00,${each}`,
    );
    expect(await read(['Date,In,Out,Hours', ...rows].join('\n'))).toMatchObject(
      expected,
    );
  });

  test('decimal hours are not taken for minutes', async () => {
    expect(
      await outcome(
        'Date,In,Out\n2026-03-16,8.50,17.00\n2026-03-17,8.00,16.75',
      ),
    ).toEqual(['2 unclearTime', '3 badTime']);
  });
});

describe('questions', () => {
  const on = (...dates) =>
    ['Date,In,Out', ...dates.map(date => `${date},9:00,17:00`)].join('\n');

  test('dates that fit either order are shown both ways', async () => {
    expect(await read(on('02/03/2026'))).toEqual({
      ask: 'dateOrder',
      example: '02/03/2026',
      dayFirst: '2026-03-02',
      monthFirst: '2026-02-03',
    });
  });

  test('one date decides the order for all', async () => {
    expect(await outcome(on('03/02/2026', '03/16/2026'))).toEqual([
      '2026-03-02 09:00-17:00',
      DAY,
    ]);
  });

  test('a two-digit year may come first', async () => {
    expect(await outcome(on('26-03-16', '26-03-17', '26-03-18'))).toContain(
      DAY,
    );
  });

  test('a question quotes the date as the file has it', async () => {
    expect(await read(on('30 Déc'))).toMatchObject({ example: '30 Déc' });
  });

  test('a missing year is asked for', async () => {
    expect(await read(on('30/12'))).toEqual({
      ask: 'year',
      example: '30/12',
      suggested: 2025,
    });
  });

  test.each([
    [['30 Dec', '2 Jan'], 2025],
    [['2 Jan', '30 Dec'], 2026],
  ])('%j from %i crosses New Year', async (dates, year) => {
    expect(await outcome(on(...dates), { answers: { year } })).toEqual([
      '2025-12-30 09:00-17:00',
      '2026-01-02 09:00-17:00',
    ]);
  });

  test('unknown columns are guessed, and read once confirmed', async () => {
    const text = 'Päivä,Alku,Loppu\n16.3.2026,9:00,17:00';
    const { ask, columns } = await read(text);
    expect([ask, columns[1]]).toEqual([
      'columns',
      { heading: 'Alku', samples: ['9:00'], role: 'start' },
    ]);
    expect(
      await outcome(text, {
        answers: { columns: columns.map(({ role }) => role) },
      }),
    ).toEqual([DAY]);
  });
});

describe('checks', () => {
  const text = 'Date,In,Out\n2026-03-16,9:00,17:00';

  test('lines are counted through long notes and stray quotes', async () => {
    const rows =
      '2026-03-16,9:00,17:00,"a\nb"\n\n2026-03-16,9:00,17:00,"oops\n2026-03-16,16:00,18:00,';
    expect(await outcome(`Date,In,Out,Note\n${rows}`)).toEqual([
      DAY,
      '5 duplicate',
      '6 overlap',
    ]);
  });

  test('importing twice adds nothing', async () => {
    const { shifts, jobs } = await read(text);
    expect(
      await outcome(text, { stored: shifts, jobs: [jobs[0].job] }),
    ).toEqual(['2 alreadyStored']);
  });

  test.each(['10:00', null])(
    'a stored shift until %s is in the way',
    async to => {
      const stored = [
        aShift(),
        aShift({ date: '2026-03-16', from: '07:00', to }),
      ];
      expect(await outcome(text, { stored, jobs: [aJob()] })).toEqual([
        '2 overlap',
      ]);
    },
  );

  test('a long file reports its progress', async () => {
    const rows = Array.from(
      { length: 2000 },
      (_, day) => `${addDays('2020-01-01', day)},9:00,17:00`,
    );
    const percents = [];
    await read(rows.join('\n'), {
      onProgress: share => percents.push(Math.round(share * 100)),
    });
    expect(percents).toEqual([17, 33, 50, 67, 83, 100]);
  });

  test.each([
    ['tooLarge', 'a'.repeat(MAX_FILE_BYTES + 1)],
    ['notCsv', 'PK\x03\x04\0\0\uFFFD'],
    ['notCsv', '{"shifts": []}'],
    ['notCsv', 'Dear Sam,\nThanks for Monday, and see you soon.\nAlex'],
    ['notUtf8', `${text},Caf\uFFFD`],
    ['notUtf8', [...text].join('\0')],
    ['empty', ' \n'],
    ['empty', 'Date,In,Out\n'],
  ])('refuses a file as %s', async (code, file) => {
    await expect(read(file)).rejects.toMatchObject({ code });
  });
});

describe('jobs', () => {
  const paying = (...rates) =>
    [
      'Job;Date;In;Out;Rate',
      ...rates.map(
        (rate, day) =>
          `WAREHOUSE;${addDays('2026-03-16', day)};18:00;06:00;${rate}`,
      ),
    ].join('\n');

  test('a job of the same name is left as it is', async () => {
    expect((await read(paying(30), { jobs: [aJob()] })).jobs).toEqual([
      {
        fileName: 'WAREHOUSE',
        job: aJob(),
        isNew: false,
        hasRate: true,
        shiftCount: 1,
      },
    ]);
  });

  test.each([
    ['new', 'WAREHOUSE'],
    ['bar', 'Bar'],
  ])('the answer %s overrules the name', async (choice, name) => {
    const { jobs } = await read(paying(30), {
      jobs: [aJob(), aJob({ id: 'bar', name: 'Bar' })],
      answers: { jobs: { WAREHOUSE: choice } },
    });
    expect(jobs[0].job.name).toBe(name);
  });

  test('a dash names no job', async () => {
    const { jobs } = await read('Project,Date,In,Out\n-,2026-03-16,9:00,17:00');
    expect(jobs[0].job.name).toBe('Imported');
  });

  test('a new job pays its rate and nothing more', async () => {
    const { jobs, shifts } = await read(paying('10,50 €'));
    const [priced] = priceShifts(
      [jobSchema.parse(jobs[0].job)],
      [shiftSchema.parse(shifts[0])],
      0,
    );
    expect(priced.lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(126);
  });

  test('a rise becomes a dated change', async () => {
    const { jobs } = await read(paying(20, 20, 21));
    expect(jobs[0].job.rates).toMatchObject([
      {
        amounts: [
          { from: null, amount: 20 },
          { from: '2026-03-18', amount: 21 },
        ],
      },
    ]);
  });

  test('rates that alternate become extra rates', async () => {
    const {
      jobs: [{ job }],
      shifts,
    } = await read(paying(25, 20, 25, 20, 21));
    expect(job.rates.map(({ label }) => label)).toEqual(['', '25.00']);
    expect(
      shifts.map(({ rateId, start, zone }) =>
        rateAmountOn(job, rateId, localDateOf(start, zone)),
      ),
    ).toEqual([25, 20, 25, 20, 21]);
  });
});

test('a row that has not been worked yet is skipped', async () => {
  const text = 'Date,Start,End\n2026-03-16,09:00,17:00\n2026-03-17,09:00,17:00';
  expect(await outcome(text, { latestStart: at('2026-03-16 20:00') })).toEqual([
    DAY,
    '3 inFuture',
  ]);
});
