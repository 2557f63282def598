import { html } from './html';

test('markup in a value stays text', () => {
  expect(html`<p>${'<img src=x> & co'}</p>`.markup).toBe('<p>&#60;img src=x&#62; &#38; co</p>');
});

test('a value cannot end an attribute', () => {
  expect(html`<p title="${`"'`}"></p>`.markup).toBe('<p title="&#34;&#39;"></p>');
});

test('nested templates are escaped once', () => {
  const items = ['A&B', 'C'].map((name) => html`<b>${name}</b>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><b>A&#38;B</b><b>C</b></p>');
});

test('absent values render nothing, but zero does', () => {
  expect(html`<p>${false}${null}${undefined}${0}</p>`.markup).toBe('<p>0</p>');
});
