import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

const renderCell = props => <View testID="cell" {...props} />;

function renderList(names) {
  return (
    <FlashList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={renderCell}
    />
  );
}

it('ignores a layout event from a row that has since been removed', () => {
  render(renderList(['first', 'second']));
  const { onLayout } = screen.getAllByTestId('cell').at(-1).props;
  screen.rerender(renderList(['first']));

  const deliverEvent = () => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } });

  expect(() => act(deliverEvent)).not.toThrow();
});
