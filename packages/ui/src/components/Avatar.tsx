import type { ReactNode } from "react";
import { Image } from "react-native";
import { YStack } from "tamagui";

import { getPersonInitials } from "../graphics/initials";
import { Text } from "./Text";

type AvatarProps = {
  person: { firstName: string; lastName: string; avatarUrl: string | null };
  size?: number;
};

export function Avatar({ person, size = 44 }: AvatarProps): ReactNode {
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius="$round"
      backgroundColor="$navy"
    >
      {person.avatarUrl ? (
        <Image source={{ uri: person.avatarUrl, width: size, height: size }} />
      ) : (
        <Text
          allowFontScaling={false}
          fontFamily="$bold"
          fontSize={size * 0.36}
          lineHeight={size * 0.5}
          color="$white"
        >
          {getPersonInitials(person.firstName, person.lastName)}
        </Text>
      )}
    </YStack>
  );
}
