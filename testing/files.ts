/** Project files with only the keys of the base format, as another program would write them. */
export const at = (time, date = '2025-06-10') => `${date}T${time}:00.000Z`;

export function plainTake(id, scene, takeNumber, rating, fileLabel, more = {}) {
  return { id, scene, takeNumber, rating, fileLabel, ...more };
}

export function plainFile(days, project = {}) {
  return { formatVersion: 1, project: { id: 'harbour', name: 'Harbour Lights', ...project }, days };
}

export function plainDay(id, dayNumber, takes = [], more = {}) {
  return { id, date: '2025-06-10', dayNumber, takes, ...more };
}

export function slateState(currentScene, currentShot, nextTakeNumber, filePrefix, fileNextNumber, updatedAt) {
  return {
    currentScene,
    currentShot,
    nextTakeNumber,
    camera: 'A',
    filePrefix,
    fileNextNumber,
    filePadding: 3,
    updatedAt,
  };
}
