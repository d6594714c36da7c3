import { App } from '../../App';
import { createPreviewPlatform } from './preview-platform';
import { registerPreview } from './register-preview';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';

const apiUrl = new URLSearchParams(location.search).get('apiUrl') ?? DEFAULT_API_URL;

registerPreview(<App platform={createPreviewPlatform(apiUrl, 'xhr')} />);
