import openApi from '../../../../server/openapi.json';
import { SETTING_STEPS } from './setting-steps';

it.each(Object.entries(SETTING_STEPS))(
  'steps %s across the range that the server accepts',
  (name, steps) => {
    expect(openApi.components.schemas.SettingsUpdate.properties).toHaveProperty(
      [name, 'anyOf', 0],
      expect.objectContaining({ minimum: steps.at(0), maximum: steps.at(-1) }),
    );
  },
);
