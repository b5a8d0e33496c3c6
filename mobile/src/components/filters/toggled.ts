export function toggled<T>(chosen: T[], choice: T): T[] {
  return chosen.includes(choice)
    ? chosen.filter(other => other !== choice)
    : [...chosen, choice];
}
