import { App } from '../../App';
import { createFakeApi } from '../fake-api/fake-api';
import { addSampleBookings } from '../fake-api/sample-office';
import { SwitchPanel } from './SwitchPanel';
import { createPreviewPlatform } from './preview-platform';
import { registerPreview } from './register-preview';

const { adapter, state, switches } = createFakeApi();
addSampleBookings(state);
// Plan images bypass the adapter and come from Metro, which also serves this page.
const platform = createPreviewPlatform(location.origin, adapter);

registerPreview(
  <>
    <SwitchPanel
      initialSwitches={switches}
      onChange={changes => Object.assign(switches, changes)}
    />
    <App platform={platform} />
  </>,
);
