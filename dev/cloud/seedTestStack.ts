import { seed } from './seed';
import { testStack } from './stacks';

seed(testStack);
