import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TEST_FILES = ["**/*.test.{js,jsx}", "**/tests/**", "e2e/**"];
const MOBILE_LAYERS = {
  navigation: ["screens", "components", "hooks", "state", "theme", "utils"],
  screens: ["components", "hooks", "state", "theme", "utils"],
  components: ["theme", "utils"],
  hooks: ["state", "utils"],
  state: ["utils"],
  services: ["utils"],
  theme: [],
  utils: []
};
const mobileZones = Object.entries(MOBILE_LAYERS).map(([layer, allowedLayers]) => ({
  target: `mobile/src/${layer}`,
  from: "mobile/src",
  except: [layer, ...allowedLayers]
}));
const workspaceZones = [
  { target: "domain", from: ["mobile", "backend", "dev"] },
  { target: "mobile", from: ["backend", "dev"] },
  { target: "backend", from: ["mobile", "dev"] },
  { target: "mobile/App.jsx", from: "mobile/src/services" },
  { target: "backend/database", from: "backend", except: ["database"] },
  { target: "backend/!(callables)/**", from: "backend/callables" }
];

export default [
  { ignores: ["output/", "**/.expo/", "mobile/dist/", "mobile/ios/", "mobile/android/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
      "import/resolver": { node: { extensions: [".js", ".jsx"], preserveSymlinks: false } }
    },
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/export": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error"
    }
  },
  {
    files: ["{domain,mobile,backend}/**/*.{js,jsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: [...workspaceZones, ...mobileZones] }
      ]
    }
  },
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    ignores: ["domain/**", "mobile/src/**"],
    languageOptions: { globals: globals.node }
  },
  { files: ["domain/**/*.test.js"], languageOptions: { globals: globals.node } },
  {
    files: ["{mobile,dev}/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19.2" } },
    languageOptions: { globals: { ...globals["shared-node-browser"], require: "readonly" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error"
    }
  },
  {
    // Metro does not tree-shake, so a barrel import bundles the whole package.
    files: ["mobile/**/*.{js,jsx}"],
    rules: { "no-restricted-imports": ["error", "date-fns", "lucide-react-native"] }
  },
  {
    files: ["mobile/tests/**"],
    languageOptions: { globals: { ...globals.jest, backend: "readonly" } }
  },
  {
    files: ["dev/preview/**", "e2e/**", "benchmarks/**"],
    languageOptions: { globals: globals.browser }
  }
];
