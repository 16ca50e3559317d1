// A browser opens articles in a tab of its own (openArticle.web.js), so it needs no WebView code.
export default function ArticleScreen() {
  return null;
}
