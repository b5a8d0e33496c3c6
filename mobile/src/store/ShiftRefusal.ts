import type { ShiftProblem } from '@shiftworth/records';
import { Failure } from '../i18n/Failure';

export class ShiftRefusal extends Failure {
  readonly problem: ShiftProblem;

  constructor(problem: ShiftProblem) {
    super(`validation.${problem.code}`);
    this.problem = problem;
  }
}
