/** Leaves page's new Firestore listeners unanswered, from the first whose request has bodyText. */
export function stallListeners(page, bodyText = '') {
  return page.route(/Listen\/channel/, async (route) => {
    if (!(route.request().postData() ?? '').includes(bodyText)) await route.fallback();
  });
}
