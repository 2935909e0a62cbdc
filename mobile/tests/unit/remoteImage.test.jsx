import { act, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { DeviceContext } from "../../src/components/base/DeviceContext";
import { RemoteImage } from "../../src/components/base/RemoteImage";

function VenueImage({ isOnline }) {
  return (
    <DeviceContext
      value={{ idToken: "token", imageBaseUrl: "https://functions.example", isOnline }}
    >
      <RemoteImage imageUrl="/getImage/photo" isPublic />
    </DeviceContext>
  );
}

const getImage = () => screen.UNSAFE_getByType(Image).instance;

test("an image that failed offline is mounted again on reconnect", () => {
  render(<VenueImage isOnline={false} />);
  const failedImage = getImage();
  act(() => failedImage.props.onError({ error: "the network is unreachable" }));

  screen.rerender(<VenueImage isOnline />);

  expect(getImage() === failedImage).toBe(false);
});

test("an image that loaded offline stays mounted on reconnect", () => {
  render(<VenueImage isOnline={false} />);
  const loadedImage = getImage();

  screen.rerender(<VenueImage isOnline />);

  expect(getImage() === loadedImage).toBe(true);
});
