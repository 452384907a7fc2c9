export const projection = {
  project: 'Project',
  status: { live: 'Projecting', frozen: 'Frozen', blank: 'Blanked' },
  stop: 'Stop projecting',
  blank: 'Blank the projector',
  freeze: 'Freeze the projector',
  followZoom: 'Follow my zoom',
  showControls: 'Show controls',
  noDisplay: {
    title: 'No projector connected',
    message:
      'Connect one by cable, AirPlay or casting and the class will see only the material. If this screen is already being mirrored, Pauta can hide its controls and cover the grades.',
    confirm: 'I’m mirroring',
  },
  mirroring: {
    title: 'My screen is being mirrored',
    description:
      'Covers grades and students’ names. Use it when Pauta doesn’t detect the projector.',
  },
};
