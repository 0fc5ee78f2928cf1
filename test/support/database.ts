/** Every document by its path, including those under a parent that is gone. */
export async function wholeDatabase(parent) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map(each => each.listDocuments()))).flat();
  const parts = refs.map(async ref => ({
    [ref.path]: (await ref.get()).data(),
    ...(await wholeDatabase(ref)),
  }));
  return Object.assign({}, ...(await Promise.all(parts)));
}
