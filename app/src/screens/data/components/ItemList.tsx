import { AppText, Column, Icon, Medallion, Row, type IconName } from '../../../components';

export type Item = { icon: IconName; text: string };

export const ItemList = ({ items, tone }: { items: Item[]; tone: 'primary' | 'danger' }) => (
  <Column $gap={8} role="list">
    {items.map(({ icon, text }) => (
      <Row key={text} $gap={10} role="listitem">
        <Medallion size={30} tint={`${tone}Tint`}>
          <Icon name={icon} size={15} tone={tone} />
        </Medallion>
        <AppText>{text}</AppText>
      </Row>
    ))}
  </Column>
);
