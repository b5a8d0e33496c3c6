export function buildRelease(platform: 'android' | 'ios'): {
  bytes: number;
  sourceMap: string;
};
