export const openArticle = (navigation, { link, source }) =>
  navigation.navigate("Article", { link, source });
