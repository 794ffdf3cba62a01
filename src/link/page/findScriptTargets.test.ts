import { findScriptTargets } from './findScriptTargets';

it.each([
  'location = "/next"',
  "window.location.href='/next';",
  'document.location.replace( "/next" )',
  'top.location.assign(`/next`)',
  String.raw`window.opener = null; location.replace("\/n\x65\u0078t")`,
  'setTimeout(function () { location.href = "/next" }, 500)',
  'setTimeout(() => location.replace("/next"), 500)',
  'if (window.ga) { ga("send") } location = "/next"',
  'location.href = "/next" // leave\nlog()',
])('reads the literal of %j', (source) => {
  expect(findScriptTargets(source)).toEqual(['/next']);
});

it.each([
  'location = target',
  'location.href = "/go?" + id',
  'location.replace(atob("L25leHQ="))',
  'location = "/txen".split("").reverse().join("")',
  'location = `/go/${id}`',
  String.raw`location = "\57next"`,
  'location = "',
  'if (isOldBrowser) location = "/upgrade"',
  'if (isOldBrowser) { log(); location = "/upgrade" }',
  'isBot || location.replace("/next")',
  'button.onclick = function () { location = "/next" }',
  'button.addEventListener("click", () => { location = "/next" })',
])('reports that the target of %j is unknown', (source) => {
  expect(findScriptTargets(source)).toEqual([null]);
});

it.each([
  'log(location.href)',
  'if (location.href == "/a" || location === other) log()',
  'location.hash = "top"',
  'const location = "Paris"',
  'user.location = "Paris"',
  'geolocation = "on"',
  '// location = "/next"',
  '/* location = "/next" */',
  'log("location = \'/next\'")',
])('finds no navigation in %j', (source) => {
  expect(findScriptTargets(source)).toEqual([]);
});
