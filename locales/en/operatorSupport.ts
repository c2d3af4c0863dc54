export const operatorSupport = {
  emptyMessages: {
    open: 'Problems that riders and drivers report wait here, oldest first.',
    answered: 'Reports move here when you answer them.',
  },
  answer: 'Answer',
  answerTitle: 'Answer {{name}}',
  answerLabel: 'Your answer',
  answerHint: 'An answer closes the report and cannot be edited.',
  send: 'Send answer',
  answered: 'Answer sent.',
} as const;
