// Each day's setups, with a letter for each take's rating.
const SCHEDULE = [
  { '2': 'bgc', '10': 'gc', '14': 'bc', '14A': 'gbc', '14B': 'g' },
  { '15': 'bbc', '16': 'gc', '114': 'c' },
  { '14A': 'c', '18': 'bgc', '140': 'gg' },
  { '20': 'bc', '20A': 'gc' },
  { '3': 'gbc', '31': 'c' },
  { '40': 'bc', '40A': 'gb' },
];
const RATINGS = { b: 'bad', g: 'good', c: 'circle' };
const NOTES = {
  '14A T2': 'Boom',
  '14A T3': 'Plane over Zoë’s last line, PU',
  '3 T1': 'Match the glass in 14',
};

/**
 * A project file from an ALEXA and a Sony, shot in Tokyo from 09:00 on each of 3 to 8 March 2025, a take every
 * ten minutes. The Sony starts a second card, at C0001 again, on day 4.
 */
export function sixDayShoot() {
  const lastTake = {};
  let [alexa, sony] = [0, 0];
  const days = SCHEDULE.map((setups, at) => {
    const date = `2025-03-0${at + 3}`;
    const card = at < 3 ? 1 : 2;
    if (at === 3) sony = 0;
    let minutes = 0;
    const takes = Object.entries(setups).flatMap(([scene, ratings]) =>
      [...ratings].flatMap((letter) => {
        const takeNumber = (lastTake[scene] = (lastTake[scene] ?? 0) + 1);
        const take = {
          scene,
          takeNumber,
          rating: RATINGS[letter],
          notes: NOTES[`${scene} T${takeNumber}`] ?? '',
          loggedByName: 'Kit',
          loggedAt: new Date(Date.parse(`${date}T09:00+09:00`) + minutes++ * 600_000).toISOString(),
          zone: 540,
        };
        return [
          {
            ...take,
            id: `a${++alexa}`,
            camera: 'A',
            card: 1,
            fileLabel: `A001C${String(alexa).padStart(3, '0')}`,
          },
          { ...take, id: `b${alexa}`, camera: 'B', card, fileLabel: `C${String(++sony).padStart(4, '0')}` },
        ];
      }),
    );
    return { id: `day${at + 1}`, date, dayNumber: at + 1, takes };
  });
  const descriptions = [
    { scene: '14', shot: '', text: 'Master, 24mm' },
    { scene: '14A', shot: '', text: 'Close-up, 50mm' },
  ];
  const project = { id: 'ferry', name: 'The Ferry', director: 'Inès Roy', descriptions };
  return { name: 'The Ferry.takelog', text: JSON.stringify({ formatVersion: 1, project, days }) };
}
