import { addDays } from '@spruceline/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { createMemoryDevice } from '../../../test/support/createMemoryDevice';
import { getMinutesAgo, TOILETS } from '../../../test/support/createTestJob';
import { pressButton, pressControl } from '../../../test/support/interactions';
import {
  createCleanerJob,
  renderCleanerApp,
} from '../../../test/support/renderCleanerApp';

async function renderJobRun(fields = {}, device = undefined) {
  const job = createCleanerJob({ status: 'in_progress', ...fields });
  return {
    job,
    ...(await renderCleanerApp(`jobs/${job.id}/run`, [job], device)),
  };
}

function getTask(label) {
  return screen.getByRole('checkbox', { name: new RegExp(`^${label}`) });
}

function createLocatedDevice(fixAgeMinutes) {
  const device = createMemoryDevice({ locationPermission: 'granted' });
  device.setFix({
    lat: 52.52,
    lng: 13.405,
    timestamp: Date.parse(getMinutesAgo(fixAgeMinutes)),
  });
  return device;
}

describe('ticking', () => {
  it('shows a tick without waiting for the server', async () => {
    await renderJobRun();
    await pressControl('checkbox', 'Empty bins');

    expect(getTask('Empty bins')).toBeChecked();
    expect(screen.getByText('1 of 3 tasks')).toBeOnTheScreen();
  });

  it('unticks on a second tap', async () => {
    await renderJobRun();
    await pressControl('checkbox', 'Empty bins');
    await pressControl('checkbox', /Empty bins/);

    expect(getTask('Empty bins')).not.toBeChecked();
  });

  it('shows no tick that full storage could not keep', async () => {
    const { device } = await renderJobRun();
    device.isStorageFull = true;
    await pressControl('checkbox', 'Empty bins');

    expect(getTask('Empty bins')).not.toBeChecked();
    expect(screen.getByText(/the device is full/)).toBeOnTheScreen();
  });

  it("asks before removing a partner's tick", async () => {
    await renderJobRun({
      tasks: [
        {
          label: 'Empty bins',
          done: true,
          doneBy: randomUUID(),
          doneByName: 'Bruno',
        },
        { label: 'Mop floor' },
      ],
    });
    await pressControl('checkbox', /Empty bins/);
    expect(
      screen.getByText('Bruno has ticked “Empty bins”.'),
    ).toBeOnTheScreen();
    expect(getTask('Empty bins')).toBeChecked();

    await pressButton('Untick');
    expect(getTask('Empty bins')).not.toBeChecked();
  });

  it('ticks an area, except its tasks that have a reason', async () => {
    await renderJobRun();
    await pressButton('Give a reason: Empty bins');
    await pressButton('Room in use');
    await pressButton('Tick the rest: Kitchen');

    expect(getTask('Wipe worktops')).toBeChecked();
    expect(getTask('Empty bins, Not done: Room in use')).not.toBeChecked();
    expect(getTask('Mop floor')).not.toBeChecked();
  });

  it('undoes the ticks of an area', async () => {
    await renderJobRun();
    await pressButton('Tick all: Kitchen');
    await pressButton('Undo');

    expect(screen.getByText('0 of 3 tasks')).toBeOnTheScreen();
  });

  it('opens with finished areas collapsed', async () => {
    await renderJobRun({
      tasks: [
        { label: 'Empty bins', done: true },
        { label: 'Mop floor', ...TOILETS },
      ],
    });

    expect(
      await screen.findByRole('button', { name: 'Kitchen, 1/1' }),
    ).toBeCollapsed();
    expect(screen.getByRole('button', { name: 'Toilets, 0/1' })).toBeExpanded();
  });

  it.each(['completed', 'cancelled'])(
    'disables the tasks of a %s job',
    async status => {
      await renderJobRun({ status });

      expect(
        await screen.findByRole('checkbox', { name: 'Empty bins' }),
      ).toBeDisabled();
    },
  );
});

describe('starting and finishing', () => {
  it('offers to start the job on a tick before Start', async () => {
    await renderJobRun({ status: 'scheduled' });
    await pressControl('checkbox', 'Empty bins');
    await pressButton('Start now');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(getTask('Empty bins')).toBeChecked();
  });

  it('asks before starting a job of a later day', async () => {
    await renderJobRun({
      status: 'scheduled',
      date: addDays(createCleanerJob().date, 3),
    });
    await pressButton('Start job');

    expect(screen.getByText(/^It is planned for/)).toBeOnTheScreen();
    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  });

  it('refuses Finish while no task is done', async () => {
    await renderJobRun();
    await pressButton('Finish');

    expect(screen.getByText(/^Tick at least one task/)).toBeOnTheScreen();
  });

  it('lists the undone tasks before the signature', async () => {
    await renderJobRun();
    await pressControl('checkbox', 'Empty bins');
    await pressButton('Finish');

    expect(screen.getByText('2 tasks are not done')).toBeOnTheScreen();
    expect(screen.getByText('Mop floor · not done')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('links to the system settings when the permission is denied', async () => {
    const openSystemSettings = jest.fn();
    await renderJobRun(
      {},
      Object.assign(createMemoryDevice(), { openSystemSettings }),
    );
    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    [0, 'Address follows'],
    [50, 'Address unavailable'],
  ])(
    'captions an unsent tick with a %i minute old fix "%s"',
    async (fixAgeMinutes, expected) => {
      const { device } = await renderJobRun(
        {},
        createLocatedDevice(fixAgeMinutes),
      );
      await waitFor(() => expect(device.isWatchingPosition()).toBe(true));
      await pressControl('checkbox', 'Empty bins');

      expect(getTask('Empty bins')).toHaveTextContent(
        new RegExp(`${expected}$`),
      );
    },
  );

  it('stops reading the position when the job is left', async () => {
    const { device } = await renderJobRun({}, createLocatedDevice(0));
    await waitFor(() => expect(device.isWatchingPosition()).toBe(true));
    await pressButton('Back');

    expect(device.isWatchingPosition()).toBe(false);
  });
});

describe('site details', () => {
  it('shows the access notes', async () => {
    await renderJobRun({ accessNotes: 'Key safe by the bike rack' });

    expect(
      await screen.findByText('Key safe by the bike rack'),
    ).toBeOnTheScreen();
  });

  it('dials the main contact', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderJobRun({
      status: 'scheduled',
      contact: { name: 'Sofia', phone: '+49 (0)30 555-0100' },
    });
    await pressControl('link', /Call Sofia/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+49305550100');
  });
});
