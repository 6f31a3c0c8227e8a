import { formatMoney, type CatalogItem, type Partner } from '@shopbell/contracts';
import { Badge, Column, IconTile, radius, Row, RowText, Text } from '@shopbell/design';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useRouter } from '../navigation/routes';

const PICTURE_SIZE = 48;

export function ItemRow({ item }: { item: CatalogItem }): ReactElement {
  const router = useRouter();
  return (
    <Row onPress={() => router.navigate('Item', { id: item.id })}>
      {item.photoUrl ? (
        <Image aria-hidden source={{ uri: item.photoUrl }} style={styles.photo} />
      ) : (
        <IconTile name={item.type === 'product' ? 'package' : 'wrench'} size={PICTURE_SIZE} />
      )}
      <RowText title={item.name} detail={item.description} />
      <Column gap="xs" style={styles.end}>
        <Text variant="strong">{formatMoney(item.price, item.currency)}</Text>
        {!item.available && <Badge label="Unavailable" tone="muted" />}
      </Column>
    </Row>
  );
}

export function PartnerRow({ item: partner }: { item: Partner }): ReactElement {
  const router = useRouter();
  return (
    <Row onPress={() => router.navigate('Partner', { id: partner.id })}>
      <IconTile name="handshake" size={PICTURE_SIZE} />
      <RowText
        title={partner.name}
        detail={[partner.kind, partner.contactNote].filter(Boolean).join(' · ')}
      />
      {!partner.active && <Badge label="Inactive" tone="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.input, height: PICTURE_SIZE, width: PICTURE_SIZE },
  end: { alignItems: 'flex-end' },
});
