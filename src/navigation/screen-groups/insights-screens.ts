import { HeatMapScreen } from '../../screens/admin/insights/HeatMapScreen';
import { InsightsScreen } from '../../screens/admin/insights/InsightsScreen';

export const insightsScreens = {
  Insights: InsightsScreen,
  HeatMap: HeatMapScreen,
};
