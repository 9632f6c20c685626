import type { Handlers, TextEditCalls } from './protocol';

export const textEditHandlers: Handlers<TextEditCalls> = {
  checkTextEdit: async ({ replaced, text }) => ({
    font: { family: 'sans-serif', isBold: false, isItalic: false },
    length: (replaced.length * text.length) / replaced.text.length,
    color: '#000000',
  }),
};
