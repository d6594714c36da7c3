import { App } from '../../App';
import { createPreviewPlatform } from './preview-platform';
import { registerPreview } from './register-preview';

registerPreview(<App platform={createPreviewPlatform('xhr')} />);
