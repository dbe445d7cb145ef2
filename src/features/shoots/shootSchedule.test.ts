import { buildRecords, buildShoot, getTimeFromNow } from '../../../test/builders';
import { listOverrunningShoots, partitionShoots } from './shootSchedule';

const buildShootAt = (title, startHours, fields = {}) =>
  buildShoot({ title, start: getTimeFromNow(startHours), end: getTimeFromNow(startHours + 2), ...fields });

function partitionTitles(...shoots) {
  const { upcoming, past } = partitionShoots(buildRecords(...shoots).records.list('shoot'), new Date());
  return { upcoming: upcoming.map(({ title }) => title), past: past.map(({ title }) => title) };
}

it('keeps a shoot upcoming until its end time has passed', () => {
  expect(partitionTitles(buildShootAt('Running', -1), buildShootAt('Ended', -3))).toEqual({
    upcoming: ['Running'],
    past: ['Ended'],
  });
});

it('moves a shoot to the past as soon as it is done', () => {
  expect(partitionTitles(buildShootAt('Done early', 1, { state: 'done' })).past).toEqual(['Done early']);
});

it('puts the shoots nearest to now first', () => {
  expect(
    partitionTitles(
      buildShootAt('Later', 9),
      buildShootAt('Old', -90),
      buildShootAt('Soon', 1),
      buildShootAt('Recent', -9),
    ),
  ).toEqual({ upcoming: ['Soon', 'Later'], past: ['Recent', 'Old'] });
});

it('lists the started shoots that ended in the last 12 hours as overrunning', () => {
  const { records } = buildRecords(
    buildShootAt('Late', -3, { state: 'on_site' }),
    buildShootAt('Late wrap', -13, { state: 'wrapping' }),
    buildShootAt('On time', -1, { state: 'on_site' }),
    buildShootAt('Forgotten', -15, { state: 'on_site' }),
    buildShootAt('Not started', -3),
    buildShootAt('Finished', -3, { state: 'done' }),
  );

  expect(listOverrunningShoots(records.list('shoot'), new Date())).toMatchObject([
    { title: 'Late' },
    { title: 'Late wrap' },
  ]);
});
