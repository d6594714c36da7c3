import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, flushUpdates, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

async function renderDismissedForm(text: string) {
  await renderApp({ userId: 'ada', route: { name: 'Settings' } });
  await pressButton('Add domain');
  await enterText('Email domain', text);
  fireEvent(screen.getByRole('heading', { name: 'Add domain' }), 'accessibilityEscape');
  await flushUpdates();
}

it('closes an unchanged form without asking', async () => {
  await renderDismissedForm('');

  expect(screen.queryByLabelText('Email domain')).not.toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

it('restores the typed text on Keep editing', async () => {
  await renderDismissedForm('acme.com');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Email domain')).toHaveDisplayValue('acme.com');
});

it('opens empty after Discard', async () => {
  await renderDismissedForm('acme.com');
  await pressButton('Discard');

  await pressButton('Add domain');

  expect(screen.getByLabelText('Email domain')).toHaveDisplayValue('');
});
