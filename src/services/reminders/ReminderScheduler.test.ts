import { FakeNotifications } from '../../../test/fakes/reminderServices';
import { ReminderScheduler } from './ReminderScheduler';

const buildReminder = (title) => ({ shootId: 'shoot', time: 1, title, body: '' });

function createScheduler(permission = 'granted') {
  const notifications = Object.assign(new FakeNotifications(), { permission });
  return { notifications, scheduler: new ReminderScheduler(notifications) };
}

it('ends with the last of several overlapping plans', async () => {
  const { notifications, scheduler } = createScheduler();

  await Promise.all([
    scheduler.replaceAll([buildReminder('Old')]),
    scheduler.replaceAll([buildReminder('New')]),
  ]);

  expect(notifications.listTitles()).toEqual(['New']);
});

it('does not schedule an unchanged reminder again', async () => {
  const { notifications, scheduler } = createScheduler();

  await scheduler.replaceAll([buildReminder('Same')]);
  await scheduler.replaceAll([buildReminder('Same')]);

  expect(notifications.schedule).toHaveBeenCalledTimes(1);
});

it('schedules a reminder on the next plan after the phone refused it', async () => {
  const { notifications, scheduler } = createScheduler();
  notifications.schedule.mockRejectedValueOnce(new Error('Failed to schedule the notification'));

  await scheduler.replaceAll([buildReminder('Retried')]);
  await scheduler.replaceAll([buildReminder('Retried')]);

  expect(notifications.listTitles()).toEqual(['Retried']);
});

it('does not prompt after the user has denied permission', async () => {
  const { notifications, scheduler } = createScheduler('denied');

  await scheduler.requestPermission();

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});
