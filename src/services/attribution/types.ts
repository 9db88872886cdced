export interface Attribution {}
