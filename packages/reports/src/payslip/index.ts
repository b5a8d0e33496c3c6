export type { Cause } from './causesOf';
export { payslipOn, payslipsOf, totalOwed, type Payslip } from './payslips';
export type { Verdict } from './verdictOf';
