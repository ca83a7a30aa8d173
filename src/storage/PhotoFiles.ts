import type { Device } from "@/device/Device";
import type { LocalImage } from "@/device/types";
import { formatMediaUrl } from "@/lib/mediaUrl";

import { buildUserPath } from "./jsonValues";

export const MAX_PHOTO_SIDE_PX = 1600;
const FILE_EXTENSION = ".jpg";

/** The photos that one user took on this phone, named by media id. */
export class PhotoFiles {
  private readonly directoryPath: string;

  constructor(
    private readonly device: Pick<Device, "files" | "images" | "system">,
    userId: string,
  ) {
    this.directoryPath = buildUserPath(userId, "photos");
  }

  /** Resizes `image`, moves it to durable storage and returns its media URL. */
  async storePhoto(image: LocalImage): Promise<string> {
    const mediaId = this.device.system.createUuid();
    const resizedImage = await this.device.images.resizeImage(image, MAX_PHOTO_SIDE_PX);
    await this.device.files.importFile(resizedImage.uri, this.buildPath(mediaId));
    return formatMediaUrl(mediaId);
  }

  getUri(mediaId: string): Promise<string | null> {
    return this.device.files.getUri(this.buildPath(mediaId));
  }

  async listMediaIds(): Promise<string[]> {
    const fileNames = await this.device.files.listFileNames(this.directoryPath);
    return fileNames.map((fileName) => fileName.replace(FILE_EXTENSION, ""));
  }

  deletePhoto(mediaId: string): Promise<void> {
    return this.device.files.deleteFile(this.buildPath(mediaId));
  }

  private buildPath(mediaId: string): string {
    return `${this.directoryPath}/${mediaId}${FILE_EXTENSION}`;
  }
}
