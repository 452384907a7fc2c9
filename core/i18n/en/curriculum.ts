export const curriculum = {
  title: 'Assessment criteria',
  national: 'National curriculum',
  specificCompetence: 'Specific competence {{code}}',
  unresolved: 'This criterion is not in this device’s catalogue.',
  loading: 'Preparing the official criteria…',
  level: {
    infantil: 'Infantil, {{years}} ciclo',
    primaria: '{{years}} Primaria',
    eso: '{{years}} ESO',
    bachillerato: '{{years}} Bachillerato',
  },
  keyCompetence: {
    CCL: 'Linguistic communication',
    CP: 'Plurilingual',
    STEM: 'Mathematics, science, technology and engineering',
    CD: 'Digital',
    CPSAA: 'Personal, social and learning to learn',
    CC: 'Citizenship',
    CE: 'Entrepreneurship',
    CCEC: 'Cultural awareness and expression',
  },
  field: {
    placeholder: 'Link criteria',
    linked_one: '{{count}} criterion linked',
    linked_other: '{{count}} criteria linked',
  },
  picker: {
    search: 'Search by word or code',
    selected_one: '{{count}} selected',
    selected_other: '{{count}} selected',
    otherLinks: 'Also linked',
    noResults: 'No criterion has those words. Try fewer or different ones.',
  },
  subject: {
    title: 'Curriculum subject',
    hint: 'Choose the official subject whose criteria you assess.',
    search: 'Search subjects',
    noResults: 'No subject has that name.',
    incomplete: 'Some criteria of this subject are missing. Check the gazette.',
    change: 'Change',
    choose: 'Choose subject',
    unmatched: 'Choose this group’s official subject to see which criteria your units cover.',
  },
  coverage: {
    summary_one: 'Units cover {{coveredCount}} of {{count}} criterion',
    summary_other: 'Units cover {{coveredCount}} of {{count}} criteria',
    uncovered: 'Not in any unit yet',
    showFullText: 'Show in full',
    showAll: 'Show all {{count}}',
    collapse: 'Show less',
  },
  missing: {
    title: 'This build has no catalogue',
    message:
      'The official criteria were not included in this copy of Pauta. Your existing links are kept.',
  },
  failed: {
    title: 'The criteria could not be loaded',
    message: 'Check that the device has free storage space and try again.',
  },
  credits: {
    notice:
      'Criteria are quoted from the official gazettes, in their own language. Later amendments may be missing: the gazette is the authoritative text.',
    regional: 'Regional curriculum',
  },
};
