export function useReportedTargetCount(): number {
  return 0;
}
