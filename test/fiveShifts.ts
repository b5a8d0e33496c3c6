import { aShift } from './builders';

/** In March 2026 at 20 an hour: 35 h 30 min, with 2 h of overtime and 4 h at night, for 750. */
export const fiveShifts = [
  aShift({ date: '2026-03-02', breaks: [['12:00', '12:30']] }),
  aShift({ date: '2026-03-03', from: '08:00', to: '18:00', note: 'Stocktake' }),
  aShift({ date: '2026-03-04', from: '20:00', to: '02:00', type: 'night' }),
  aShift({ date: '2026-03-09' }),
  aShift({ date: '2026-03-10', to: '13:00', zone: 'America/New_York' }),
];
