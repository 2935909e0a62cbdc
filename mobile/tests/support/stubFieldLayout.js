import { TextInput } from "react-native";

const INPUT_HEIGHT = 50;

/**
 * Jest has no layout engine. This positions each text input and each FormField at
 * `yByLabel[label]`. The preset shares one mock of each native method among all components.
 */
export function stubFieldLayout(yByLabel) {
  TextInput.prototype.measureLayout.mockImplementation(function (_ancestor, onSuccess) {
    const label = this.props["aria-label"] ?? this.props.children[0].props.children;
    onSuccess(0, yByLabel[label], 350, INPUT_HEIGHT);
  });
}
