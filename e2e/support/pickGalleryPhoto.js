/** Presses a photo field's Gallery button and picks `buffer`. `noun` is "photo" or "proof". */
export async function pickGalleryPhoto(phone, buffer, noun = "photo") {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.press(`Add ${noun} from the gallery`)
  ]);
  await fileChooser.setFiles({ name: "picture", mimeType: "application/octet-stream", buffer });
}
