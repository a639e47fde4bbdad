// Run as a process of its own, since Jest cannot change its time zone. Makes a game in one zone, flies it
// to another, and prints what is shown in each.
import { presentOf } from '@/game/clock';
import { summarise } from '@/game/summary';
import { startOrPause } from '@/store/game-actions';
import { launch } from '@/store/library-actions';

import { Sideline } from '../../scripts/sideline';

const [from, localTime = '', to] = process.argv.slice(2);

const shown = ({ game, now }: Sideline) => ({
  hour: new Date(now).getHours(),
  date: summarise(game).date,
  clock: presentOf(game, now).moment.gameTimeSeconds,
});

process.env.TZ = from;
const app = new Sideline(undefined, new Date(localTime).getTime()).newGame();
app.store.dispatch(startOrPause());
app.wait(60);
const before = shown(app);

process.env.TZ = to;
app.wait(60);
setImmediate(async () => {
  const reopened = new Sideline(app.storage, app.now);
  await reopened.store.dispatch(launch());
  console.log(JSON.stringify([before, shown(app), shown(reopened)]));
});
