import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import type { ProductForm } from "@/features/productEditor/useProductForm";
import { useProductImage } from "@/features/productEditor/useProductImage";
import { useTranslation } from "@/locales/useTranslation";
import { CameraModal } from "@/screens/shared/Camera/CameraModal";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

import { ImagePreview } from "./ImagePreview";

export function ImageSection({ form }: { form: ProductForm }): ReactNode {
  const { t } = useTranslation();
  const { imageUrl, localImageUri, setImage, removeImage, galleryPick } = useProductImage(form);
  const [cameraOpen, setCameraOpen] = useState(false);
  return (
    <FormSection title={t("products.image.title")}>
      <ImagePreview imageUrl={imageUrl} localImageUri={localImageUri} onRemove={removeImage} />
      <ErrorBanner error={galleryPick.error} title={t("products.image.failed")} />
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          compact
          fill
          icon={Camera}
          label={t("products.image.camera")}
          onPress={() => setCameraOpen(true)}
        />
        <Button
          variant="secondary"
          compact
          fill
          icon={Images}
          label={t("products.image.gallery")}
          busy={galleryPick.pending}
          onPress={galleryPick.run}
        />
      </Row>
      {cameraOpen && (
        <CameraModal
          title={t("products.image.label")}
          onCapture={setImage}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </FormSection>
  );
}
