// iOS and Android have no document, and their system fonts cover every supported script.
export default function setDocumentLanguage() {}
