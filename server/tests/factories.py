from dev.sample_request import SAMPLE_REQUEST


def build_request(**fields):
    return {**SAMPLE_REQUEST, **fields}


def build_request_with_summary(**summary_fields):
    return build_request(summary={**SAMPLE_REQUEST["summary"], **summary_fields})
