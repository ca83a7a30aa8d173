import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs">
      <Icon icon={CircleAlert} size={15} color="danger" />
      <Column fill>
        <Text variant="caption" color="danger">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
