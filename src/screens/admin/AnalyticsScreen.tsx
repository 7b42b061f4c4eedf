export default function AnalyticsScreen(): null {
  return null;
}
