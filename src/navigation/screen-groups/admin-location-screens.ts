import { useIsAdmin } from '../../hooks/useCurrentUser';
import { FloorEditorScreen } from '../../screens/admin/floor-editor/FloorEditorScreen';

export const adminLocationScreens = {
  // From iOS 26, a swipe anywhere goes back by default, which would interrupt dragging a desk.
  FloorEditor: {
    if: useIsAdmin,
    screen: FloorEditorScreen,
    options: { fullScreenGestureEnabled: false },
  },
};
