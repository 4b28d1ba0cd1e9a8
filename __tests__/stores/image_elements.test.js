import {waitFor} from '@testing-library/react-native';
import {getCenter} from '../../src/ink/item_transforms';
import {openTestEditor} from '../../test/editor';

const PHOTO = {
  bytes: Uint8Array.from([97, 98, 99]),
  width: 2048,
  height: 1024,
  mimeType: 'image/jpeg',
};
const PHOTO_FILE_NAME =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad.jpg';

async function openEditorWithPhoto() {
  const app = await openTestEditor();
  app.services.imagePicker.chooseImages = jest.fn(async () => [PHOTO]);
  return app;
}

describe('inserting an image', () => {
  it('keeps only one file, named by its content hash', async () => {
    const {store, services, editor} = await openEditorWithPhoto();

    await store.elements.insertImage();

    expect(editor.selection.items[0].payload.fileName).toBe(PHOTO_FILE_NAME);
    expect([...services.files.bytesByPath.keys()]).toEqual([
      `documents/images/${PHOTO_FILE_NAME}`,
    ]);
  });

  it('asks the picker for at most 2048 pixels', async () => {
    const {store, services} = await openEditorWithPhoto();

    await store.elements.insertImage();

    expect(services.imagePicker.chooseImages).toHaveBeenCalledWith({
      maxCount: 1,
      maxEdgePx: 2048,
    });
  });

  it('adds nothing when the picker is cancelled', async () => {
    const {store, editor} = await openTestEditor();

    await store.elements.insertImage();

    expect(editor.current_page.items).toEqual([]);
  });

  it('leaves no element and no file when the image cannot be stored', async () => {
    const {store, services, editor} = await openEditorWithPhoto();
    const {writeBytes} = services.files;
    services.files.writeBytes = (path, bytes) =>
      path.startsWith('documents/')
        ? Promise.reject(new Error('ENOSPC'))
        : writeBytes(path, bytes);

    await expect(store.elements.insertImage()).rejects.toMatchObject({
      code: 'image_import_failed',
    });

    expect(editor.current_page.items).toEqual([]);
    expect(services.files.bytesByPath.size).toBe(0);
  });

  it('adds nothing to a note that closed while the picker was open', async () => {
    const {store, repositories, pageId} = await openEditorWithPhoto();

    const insertion = store.elements.insertImage();
    store.workspace.closeNote();
    await insertion;

    expect(repositories.items.listItems(pageId)).toEqual([]);
  });

  it('leads to Settings when photo access is denied', async () => {
    const {store, services} = await openEditorWithPhoto();
    const openSettings = jest.spyOn(services.linking, 'openSettings');
    services.imagePicker.isPermissionDenied = true;

    const insertion = store.elements.insertImage();
    await waitFor(() => expect(store.feedback.dialogs).toHaveLength(1));
    store.feedback.closeDialog(store.feedback.dialogs[0], true);
    await insertion;

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('replacing an image', () => {
  it("keeps the centre and takes the new photo's proportions", async () => {
    const {store, services, editor, pageId} = await openEditorWithPhoto();
    await store.elements.insertImage();
    const [image] = editor.current_page.items;
    editor.beginElementEditing(pageId, image.id);
    services.imagePicker.chooseImages = async () => [{...PHOTO, width: 512}];

    await store.elements.replaceImage();

    expect(editor.editing_element).toMatchObject({w: 210, h: 420});
    expect(getCenter(editor.editing_element)).toEqual(getCenter(image));
  });
});
