import { nextPayday } from './payday';

test.each([
  {
    name: 'the last period may still be unpaid',
    after: 5,
    today: '2026-04-02',
    date: '2026-04-05',
    from: '2026-03-01',
  },
  {
    name: 'today can be payday',
    after: 5,
    today: '2026-04-05',
    date: '2026-04-05',
    from: '2026-03-01',
  },
  {
    name: 'the day after looks to this period',
    after: 5,
    today: '2026-04-06',
    date: '2026-05-05',
    from: '2026-04-01',
  },
  {
    name: 'pay can come before its period ends',
    after: -3,
    today: '2026-04-28',
    date: '2026-05-28',
    from: '2026-05-01',
  },
  {
    name: 'pay can be more than a period behind',
    after: 40,
    today: '2026-05-02',
    date: '2026-05-10',
    from: '2026-03-01',
  },
])('$name', ({ after, today, date, from }) => {
  const schedule = {
    frequency: 'monthly',
    start: '2026-01-01',
    paydayAfterDays: after,
  };
  expect(nextPayday(schedule, today)).toMatchObject({ date, period: { from } });
});
