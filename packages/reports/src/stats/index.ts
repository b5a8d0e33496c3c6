export { axisTicks } from './axisTicks';
export { forecastMonth, forecastRange, type Forecast } from './forecastMonth';
export { habitsOf } from './habitsOf';
export { incomeOf, type WorkingWeek } from './incomeOf';
export { RECENT_WEEKS, recentRange } from './recentRange';
export {
  seriesOf,
  seriesRange,
  type SeriesPoint,
  type StatsUnit,
} from './seriesOf';
export { percentChange, trendOf, trendRange, type Trend } from './trendOf';
export { usualWeekOf, type UsualWeek } from './usualWeekOf';
export { lastFinishedWeek, weekSummaryOf } from './weekSummaryOf';
