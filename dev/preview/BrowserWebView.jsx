import { useEffect } from "react";

/** Names the page instead of loading it, because the demo venues' addresses are invented. */
export function BrowserWebView({ source, onLoadEnd }) {
  useEffect(() => {
    onLoadEnd?.();
  }, [onLoadEnd]);

  return (
    <p
      style={{
        margin: "auto",
        padding: 32,
        textAlign: "center",
        color: "#857A96",
        font: "15px/22px Figtree_400Regular",
        overflowWrap: "anywhere"
      }}
    >
      On a phone this shows {source.uri}
    </p>
  );
}
