import { describe, expect, test } from 'vitest'

import { extractPageText } from './extractPageText.js'

describe('text', () => {
  const ARTICLE_TEXT = 'Stir the soup. '.repeat(20).trim()

  test.each([
    ['keeps one list item per line', '<ul><li>2 leeks<li>1 egg</ul>', '2 leeks\n1 egg'],
    ['breaks lines at <br>, not at source newlines', '<p>2\n  leeks<br>1 egg</p>', '2 leeks\n1 egg'],
    ['marks headings', '<h2>To <em>serve</em>:</h2><p>Bread</p>', '# To serve\nBread'],
    ['joins the cells of a table row', '<table><tr><td>2<td>leeks<tr><td>1<td>egg</table>', '2 leeks\n1 egg'],
    ['joins the columns of a short list item', '<li><div>2</div><div>leeks</div></li>', '2 leeks'],
    ['separates differently styled spans', '<span class="amount">2</span><span class="name">leeks</span>', '2 leeks'],
    ['keeps a word split by emphasis whole', '<b>S</b><i>tir</i>', 'Stir'],
    ['keeps the lines of preformatted text', '<pre>2 leeks\n1 egg</pre>', '2 leeks\n1 egg'],
    ['omits scripts, styles and controls', '<script>a()</script><style>b{}</style><button>Print</button>Stir', 'Stir'],
    ['omits navigation and comments', '<nav>Home</nav><p>Stir</p><div id="comments">Yum</div>', 'Stir'],
    ['omits what is outside <main>', `<p>Free delivery</p><main>${ARTICLE_TEXT}</main>`, ARTICLE_TEXT],
    ['ignores an empty <main>', '<main></main><p>Stir</p>', 'Stir'],
    ['keeps a sidebar of ingredients', '<aside><h3>Ingredients</h3>2 leeks</aside>', '# Ingredients\n2 leeks'],
    ['keeps a wrapper named after its sidebar', '<div class="sidebar-layout"><h1>Soup</h1>Stir</div>', '# Soup\nStir'],
    [
      'keeps an article whose class names its tags',
      '<h1>Soup</h1><div class="post tag-menu category-social">Stir</div>',
      '# Soup\nStir',
    ],
  ])('%s', (_, html, expected) => {
    expect(extractPageText(html).text).toBe(expected)
  })
})

describe('title', () => {
  test.each([
    [
      'is the heading that <title> repeats',
      '<title>Recipe - Leek soup | Ada</title><h1>Join</h1><h1>Leek soup</h1>',
      'Leek soup',
    ],
    [
      'is not the site name',
      '<meta property="og:site_name" content="Ada"><title>Ada: Leek soup</title><h1>Ada</h1><h1>Leek soup</h1>',
      'Leek soup',
    ],
    ['drops the site name from <title>', '<title>Leek soup | Ada</title>', 'Leek soup'],
    ['is null when the page has none', '<p>Stir</p>', null],
    ['is null when the tag holds a whole post', `<meta property="og:title" content="${'soup '.repeat(400)}">`, null],
  ])('%s', (_, html, expected) => {
    expect(extractPageText(html).title).toBe(expected)
  })
})

test('imageUrl is the Open Graph image', () => {
  expect(extractPageText('<meta property="og:image" content="/soup.jpg">').imageUrl).toBe('/soup.jpg')
})
