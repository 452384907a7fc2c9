import { html } from './html';

it('escapes interpolated text', () => {
  expect(html`${'<b>&"'}`.markup).toBe('&#60;b&#62;&#38;&#34;');
});

it('keeps nested templates as markup', () => {
  expect(html`${['a', 'b'].map((text) => html`<i>${text}</i>`)}`.markup).toBe('<i>a</i><i>b</i>');
});
