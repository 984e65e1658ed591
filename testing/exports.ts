import { addCamera, newCard, setCounter, stepFiles, switchCamera } from '@/commands/cameras';
import { FORMATS } from '@/commands/export';
import { describeSetup, goTo, noteNext } from '@/commands/slate';
import { editClip } from '@/commands/takes';

import { Device } from './device';

export async function exported(device, format, scope = {}) {
  return Buffer.from((await FORMATS[format].prepare(device.book, device.project, scope)).bytes).toString();
}

/** Two days on an ALEXA and a Sony, whose second card starts again at C0001. The times are an hour east of UTC. */
export async function twoCameraDays() {
  const device = await Device.start();
  const autofill = { autofillEnabled: true, autofillName: 'Kit', autofillPosition: 'Script' };
  device.book.commit({ settings: { ...device.book.state.settings, ...autofill } });
  const project = device.addProject('Night Swim', { productionTitle: 'The Harbour', director: 'Inès Roy' });
  const shoot = (time, [scene, shot, takeNumber], rating, note = '') => {
    device.clock.now = Date.parse(`${device.slate.day.date}T${time}+01:00`);
    device.do(goTo({ scene, shot, takeNumber }), noteNext(note));
    return device.log(rating);
  };
  const sony = { prefix: 'C', number: 1, padding: 4 };

  const first = device.addDay(project);
  await device.open(first);
  device.do(setCounter('A', { prefix: 'A001C', number: 1, padding: 3 }), addCamera, setCounter('B', sony));
  device.do(describeSetup({ scene: '14A', shot: '2' }, 'Close-up, 50mm'));
  shoot('09:12', ['14A', '2', 1], 'bad', 'False start');
  const circled = shoot('09:16', ['14A', '2', 2], 'circle', 'Café door, PU');
  device.do(editClip(circled.clips[1], { rating: 'good' }));
  shoot('11:00', ['10', '', 1], 'good', 'MOS');
  device.do(switchCamera('B'), stepFiles(1));
  shoot('14:00', ['14', '', 1], 'bad');
  device.do(switchCamera('B'), newCard('B', sony));
  shoot('17:40', ['2', '', 1], 'circle');

  const second = device.addDay(project, { date: '2025-03-05' });
  await device.open(second);
  shoot('08:30', ['10', '', 2], 'circle');
  shoot('08:45', ['114', '', 1], 'good', 'Wild');
  return { device, first, second };
}
