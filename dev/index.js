import { Platform } from "react-native";

// Each entry is loaded on demand, because the phone's services cannot start in a browser.
if (Platform.OS === "web") require("./preview/startPreview").startPreview();
else require("./startPhone").startPhone();
