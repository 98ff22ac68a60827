import { expect, onTestFinished, test } from 'vitest';
import { runImport } from '../test/run-import';
import { startTestServer } from '../test/test-server';
import { loadSamplePlaces } from './sample-places/load-sample-places';
import { samplePosts } from './sample-posts';

test('each printed sample selects its restaurants from the starter set', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await loadSamplePlaces(server);

  const selectedNames = [];
  for (const { input } of samplePosts.samples) {
    const { candidates } = await runImport(await server.signIn(), input);
    selectedNames.push(
      candidates.filter(({ selected }) => selected).map(({ match }) => match?.name),
    );
  }

  expect(selectedNames).toEqual([
    ["Katz's Delicatessen", 'Levain Bakery', 'Via Carota'],
    ['Padella', 'Monmouth Coffee'],
    ['Levain Bakery', 'Via Carota', 'Lucali'],
    ['Padella'],
    ['Septime', 'Du Pain et des Idées', "L'As du Fallafel"],
    [],
  ]);
});
