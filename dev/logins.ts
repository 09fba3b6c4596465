export const TEST_PASSWORD = 'dialtide-sample';

export const TEST_LOGINS = {
  collector: {
    uid: 'sampleCollector',
    email: 'collector@dialtide.test',
    handle: 'sample_collector',
  },
  newcomer: {
    uid: 'sampleNewcomer',
    email: 'newcomer@dialtide.test',
    handle: 'sample_newcomer',
  },
  moderator: {
    uid: 'sampleModerator',
    email: 'moderator@dialtide.test',
    handle: 'sample_moderator',
  },
};
