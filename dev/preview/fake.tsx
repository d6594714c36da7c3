import { App } from '../../App';
import { createFakeApi } from '../fake-api/fake-api';
import { SwitchPanel } from './SwitchPanel';
import { createPreviewPlatform } from './preview-platform';
import { registerPreview } from './register-preview';

const { adapter, switches } = createFakeApi();

registerPreview(
  <>
    <SwitchPanel
      initialSwitches={switches}
      onChange={changes => Object.assign(switches, changes)}
    />
    <App platform={createPreviewPlatform(adapter)} />
  </>,
);
