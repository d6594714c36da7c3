import { App } from '../../App';
import { createFakeApi } from '../fake-api/fake-api';
import { addSampleBookings } from '../fake-api/sample-office';
import { SwitchPanel } from './SwitchPanel';
import { createPreviewPlatform } from './preview-platform';
import { registerPreview } from './register-preview';

const { adapter, state, switches } = createFakeApi();
addSampleBookings(state);

registerPreview(
  <>
    <SwitchPanel
      initialSwitches={switches}
      onChange={changes => Object.assign(switches, changes)}
    />
    <App platform={createPreviewPlatform(adapter)} />
  </>,
);
