import { markup } from './markup';

describe('markup', () => {
  it('escapes an interpolated string', () => {
    expect(markup`<p>${`<a href="x">&'`}</p>`.html).toBe(
      '<p>&#60;a href=&#34;x&#34;&#62;&#38;&#39;</p>',
    );
  });

  it('does not escape nested markup twice', () => {
    expect(markup`<p>${markup`<b>${'&'}</b>`}</p>`.html).toBe('<p><b>&#38;</b></p>');
  });

  it('escapes each item of an array', () => {
    expect(markup`${['<', [markup`<br>`, '>']]}`.html).toBe('&#60;<br>&#62;');
  });

  it('omits null, undefined and false but not zero', () => {
    expect(markup`${null}${undefined}${false}${0}`.html).toBe('0');
  });
});
