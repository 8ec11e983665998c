import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleHosts } from '@dev/sample-hosts';
import { createStorage, renderApp } from '@test/support/render-app';
import { getListedHostNames, pressControl, typeText } from '@test/support/user-actions';

async function openForm(hosts = []) {
  await renderApp(createStorage({ hosts }));
  await pressControl('Enter manually');
}

test.each(['IP address', 'Port'])('an address pasted into %s fills both fields', async (label) => {
  await openForm();

  typeText(label, 'http://192.168.1.20:47810/\n');

  expect(screen.getByLabelText('IP address')).toHaveDisplayValue('192.168.1.20');
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('47810');
});

describe.each([
  ['IP address', '192.168.1', 'Invalid IP'],
  ['Port', '80', 'Invalid port'],
])('an incomplete %s', (label, text, message) => {
  beforeEach(async () => {
    await openForm();
    typeText(label, text);
  });

  test('shows no error while it is being typed', () => {
    expect(screen.queryByText(message)).toBeNull();
  });

  test('shows its error on blur', () => {
    fireEvent(screen.getByLabelText(label), 'blur');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('a port that more typing cannot fix shows the range immediately', async () => {
  await openForm();

  typeText('Port', '65536');

  expect(screen.getByText('Use 1024 to 65535.')).toBeOnTheScreen();
});

test.each([
  ['the normalized address without a name', [], '', '192.168.1.20:47810'],
  ['its saved name without a typed name', createSampleHosts(1), '', 'Studio Mac'],
  ['a typed name over its saved name', createSampleHosts(1), ' Mix room ', 'Mix room'],
])('a host is listed by %s', async (_description, hosts, nameText, expectedName) => {
  await openForm(hosts);
  typeText('IP address', '192,168,001,020');
  typeText('Port', '47810');
  typeText('Name (optional)', nameText);

  await pressControl('Connect');
  await pressControl('Back');

  expect(getListedHostNames()).toEqual([expectedName]);
});

test('typing the address of a host with an outdated token connects', async () => {
  await openForm([{ ...createSampleHosts()[0], sessionToken: 'outdated' }]);
  typeText('IP address', '192.168.1.20:47810');

  await pressControl('Connect');

  expect(screen.getByText('Waiting for audio')).toBeOnTheScreen();
});

test('a mistyped address is still in the form after its connection failed', async () => {
  await openForm();
  typeText('IP address', '192.168.1.21:47810');
  await pressControl('Connect');
  await pressControl('Disconnect');

  await pressControl('Enter manually');

  expect(screen.getByLabelText('IP address')).toHaveDisplayValue('192.168.1.21');
});
