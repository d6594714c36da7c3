import { InsightsScreen } from '../../screens/admin/insights/InsightsScreen';

export const insightsScreens = {
  Insights: InsightsScreen,
};
